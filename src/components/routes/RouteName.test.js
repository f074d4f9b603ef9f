import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { RouteName } from './RouteName';

beforeEach(() => renderScreen(() => <RouteName name="湾岸サンロード" />));

it('joins the characters of a katakana word only', () => {
  expect(screen.getByText('湾岸サ\u2060ンロ\u2060ー\u2060ド')).toBeOnTheScreen();
});

it('gives screen readers the unchanged name', () => {
  expect(screen.getByLabelText('湾岸サンロード')).toBeOnTheScreen();
});
