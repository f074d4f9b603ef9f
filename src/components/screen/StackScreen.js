import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

export function StackScreen({ title, subtitle, actions, ...screenProps }) {
  return (
    <Screen
      header={<StackHeader title={title} subtitle={subtitle} actions={actions} />}
      {...screenProps}
    />
  );
}
