import { type Section, SECTIONS } from '@employee-records/core';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isAbout, useUnseen } from '../../store/service-book/unseen';
import { colour, radius, space, TARGET, tone } from '../../theme';
import { SECTION_LOOK, useShownBook } from './sections';

const CLEAR = 'rgba(255, 255, 255, 0)';

/** An arrow over the end of the bar, which brings the tabs beyond it into view. */
function More({ side, onPress }: { side: 'left' | 'right'; onPress(): void }) {
  const { t } = useTranslation();
  const [start, end] = side === 'left' ? [1, 0] : [0, 1];
  return (
    <Touchable aria-label={t(`book.moreTabs.${side}`)} onPress={onPress} style={[styles.more, styles[side]]}>
      <LinearGradient
        colors={[CLEAR, colour.card, colour.card, colour.card]}
        start={{ x: start, y: 0 }}
        end={{ x: end, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <Icon name={side} />
    </Touchable>
  );
}

export function SectionBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const sections = useShownBook().data?.sections;
  const unseen = useUnseen();
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const [width, setWidth] = useState(0);
  const [places, setPlaces] = useState<Partial<Record<Section, LayoutRectangle>>>({});
  const [atStart, setAtStart] = useState(true);
  const [atEnd, setAtEnd] = useState(false);
  const active = SECTIONS[state.index] ?? 'personal';
  const place = places[active];

  useEffect(() => {
    if (place) scroller.current?.scrollTo({ x: Math.max(place.x + place.width / 2 - width / 2, 0) });
  }, [place, width]);

  const turn = (direction: 1 | -1) =>
    scroller.current?.scrollTo({ x: Math.max(scrolled.current + direction * (width - 3 * TARGET), 0) });

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View>
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
            scrolled.current = contentOffset.x;
            setAtStart(contentOffset.x < 4);
            setAtEnd(contentOffset.x + layoutMeasurement.width > contentSize.width - 4);
          }}
        >
          <View role="tablist" aria-label={t('book.tabs')} style={styles.tabs}>
            {SECTIONS.map((section) => {
              const chosen = section === active;
              const ink = chosen ? colour.primary : colour.muted;
              const name = t(`book.sections.${section}`);
              const count = sections?.[section].length;
              return (
                <Touchable
                  key={section}
                  role="tab"
                  aria-selected={chosen}
                  onPress={() => navigation.navigate(section)}
                  onLayout={({ nativeEvent: { layout } }) =>
                    setPlaces((known) => ({ ...known, [section]: layout }))
                  }
                  style={[styles.tab, chosen && styles.chosen]}
                >
                  <Icon name={SECTION_LOOK[section].icon} colour={ink} />
                  <Text variant="smallStrong" colour={ink} style={styles.label}>
                    {count === undefined ? name : t('common.counted', { label: name, count })}
                  </Text>
                  {unseen.some(isAbout(section)) && (
                    <Text variant="caption" colour={tone.pending.ink} style={styles.news}>
                      {t('book.marks.tab')}
                    </Text>
                  )}
                </Touchable>
              );
            })}
          </View>
        </ScrollView>
        {!atStart && <More side="left" onPress={() => turn(-1)} />}
        {!atEnd && <More side="right" onPress={() => turn(1)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colour.card, boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.08)' },
  tabs: { flexDirection: 'row' },
  tab: {
    alignItems: 'center',
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
    borderTopWidth: 3,
    borderTopColor: 'transparent',
  },
  chosen: { borderTopColor: colour.accent },
  label: { fontSize: 12 },
  news: {
    position: 'absolute',
    top: 2,
    right: 0,
    paddingHorizontal: 6,
    borderRadius: radius.chip,
    backgroundColor: tone.pending.ground,
  },
  more: { position: 'absolute', top: 3, bottom: 0, justifyContent: 'center' },
  left: { left: 0, alignItems: 'flex-start' },
  right: { right: 0, alignItems: 'flex-end' },
});
