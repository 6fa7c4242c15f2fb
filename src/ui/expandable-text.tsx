import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text';
import { sizes } from './tokens';
import { Touchable } from './touchable';

const maxCollapsedLength = 240;
const collapsedLineCount = 8;

/** For a narrow column. A long text starts collapsed, so that what follows it stays in reach. */
export function ExpandableText({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > maxCollapsedLength;
  const label = isExpanded ? 'Show less' : 'Show more';
  return (
    <>
      <Text
        variant="bodySmall"
        numberOfLines={isLong && !isExpanded ? collapsedLineCount : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <Touchable
          label={label}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="label" color="accent">
            {label}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
