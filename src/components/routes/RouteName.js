import { Text } from '../Text';

const WORD_JOINER = '\u2060';
const NON_FINAL_KATAKANA_PATTERN = /[ァ-ヶー](?=[ァ-ヶー])(?!ロード|コース)/g;

/**
 * Japanese wraps between any two characters, so this keeps each katakana word on one line.
 * The suffixes ロード and コース count as words: with them, a compound is wider than a RouteTile.
 */
export function RouteName({ name, ...textProps }) {
  return (
    <Text aria-label={name} {...textProps}>
      {name.replace(NON_FINAL_KATAKANA_PATTERN, character => character + WORD_JOINER)}
    </Text>
  );
}
