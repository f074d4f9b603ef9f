import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

const SEPARATOR_WIDTH = 11;

/** Like `joinFacts`, but wraps between facts. Other props are those of Text. */
export function FactLine({ facts, ...textProps }) {
  return (
    <View style={styles.frame}>
      <View style={styles.facts}>
        {facts.filter(Boolean).map((fact, index) => (
          <View key={index} style={styles.fact}>
            <Text {...textProps} aria-hidden align="center" style={styles.separator}>
              ·
            </Text>
            <Text {...textProps} style={styles.text}>
              {fact}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // The negative margin moves the first separator of each line outside the frame.
  facts: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SEPARATOR_WIDTH },
  fact: { flexDirection: 'row', maxWidth: '100%' },
  separator: { flexShrink: 0, width: SEPARATOR_WIDTH },
  text: { flexShrink: 1 },
});
