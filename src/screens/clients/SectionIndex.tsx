import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import { createStyles, haptics, radii, spacing, Text } from '../../ui';

const INDEX_WIDTH = 28;
const MAX_LETTER_HEIGHT = 20;
const MIN_LETTER_HEIGHT = 13;

type SectionIndexProps = { letters: string[]; onSelect: (letter: string) => void };

/** The column of section letters beside a list. Touching it or dragging along it selects a letter. */
export function SectionIndex({ letters, onSelect }: SectionIndexProps) {
  const { t } = useTranslation('clients');
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isTouched, setIsTouched] = useState(false);
  const topPageY = useRef(0);

  // When the letters do not fit, only every nth one is drawn; dragging still reaches all of them.
  const labelInterval = height > 0 ? Math.ceil((letters.length * MIN_LETTER_HEIGHT) / Math.ceil(height)) : 1;

  function selectLetter(index: number) {
    const letter = letters[index];
    if (letter === undefined) return;
    setSelectedIndex(index);
    haptics.tap();
    onSelect(letter);
  }

  function getTouchedIndex({ nativeEvent }: GestureResponderEvent): number {
    const index = Math.floor(((nativeEvent.pageY - topPageY.current) / height) * letters.length);
    return Math.min(Math.max(index, 0), letters.length - 1);
  }

  return (
    <View style={styles.column}>
      <View
        accessible
        role="slider"
        aria-label={t('sectionIndex')}
        aria-valuemin={0}
        aria-valuemax={letters.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={letters[selectedIndex]}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectLetter(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        hitSlop={{ left: spacing.lg }}
        style={[styles.track, { maxHeight: letters.length * MAX_LETTER_HEIGHT }]}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          topPageY.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
          setIsTouched(true);
          selectLetter(getTouchedIndex(event));
        }}
        onResponderMove={(event) => {
          const index = getTouchedIndex(event);
          if (index !== selectedIndex) selectLetter(index);
        }}
        onResponderRelease={() => setIsTouched(false)}
        onResponderTerminate={() => setIsTouched(false)}
      >
        <View style={styles.letters}>
          {letters
            .filter((_, index) => index % labelInterval === 0)
            .map((letter) => (
              <Text key={letter} color="accent" allowFontScaling={false} selectable={false} style={styles.letter}>
                {letter}
              </Text>
            ))}
        </View>
      </View>
      {isTouched && (
        <View style={styles.magnifier}>
          <Text variant="largeTitle" color="onPrimary" allowFontScaling={false}>
            {letters[selectedIndex]}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // The bottom padding keeps the last letters above the action button.
  column: {
    width: INDEX_WIDTH,
    justifyContent: 'center',
    paddingTop: spacing.sm,
    paddingBottom: 80,
    backgroundColor: colors.surface,
  },
  track: { flex: 1 },
  letters: { flex: 1, alignItems: 'center', justifyContent: 'space-around', pointerEvents: 'none' },
  letter: { fontSize: 11, lineHeight: MIN_LETTER_HEIGHT, fontWeight: '700' },
  magnifier: {
    position: 'absolute',
    right: INDEX_WIDTH + spacing.xl,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
