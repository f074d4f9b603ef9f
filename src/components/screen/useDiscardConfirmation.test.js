import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { Button } from '../Button';
import { StackScreen } from './StackScreen';
import { useDiscardConfirmation } from './useDiscardConfirmation';

function EditedFormScreen() {
  const { discardSheet, leaveScreen } = useDiscardConfirmation(true);

  return (
    <StackScreen title="Form" footer={<Button label="Save" onPress={() => leaveScreen()} />}>
      {discardSheet}
    </StackScreen>
  );
}

async function pressButtons(...names) {
  await renderScreen(EditedFormScreen);
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', { name }));
  }
}

it('stays on the screen after Back and Keep editing', async () => {
  await pressButtons('Back', 'Keep editing');

  expect(screen.getByText('Form')).toBeVisible();
});

it('leaves the screen after Back and Discard', async () => {
  await pressButtons('Back', 'Discard');

  expect(screen.queryByText('Form')).toBeNull();
});

it('leaves without asking on leaveScreen', async () => {
  await pressButtons('Save');

  expect(screen.queryByText('Form')).toBeNull();
});
