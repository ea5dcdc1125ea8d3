import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { Icon } from '@/components/icons/Icon';
import { Sheet } from '@/components/modals/Sheet';
import { AppText } from '@/components/text/AppText';
import { MAP_COLORS } from '@/constants/colors/mapColors';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import type { Manifest } from '@/utils/walkPackage/packageSchema';

/** The height that controls leave free for the credit. */
export const MAP_CREDIT_CLEARANCE = 28;

interface MapCreditProps {
  manifest: Manifest;
  /** Whether a press lists every credit. */
  isPressable: boolean;
  bottom: number;
}

/** The walk's notice and its first credit, which by convention is that of the base map. */
export function MapCredit({ manifest, isPressable, bottom }: MapCreditProps): ReactElement | null {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { notice } = manifest.details;
  const lines = notice ? [notice, ...manifest.credits] : manifest.credits;
  if (lines.length === 0) return null;

  const summary = lines.slice(0, notice ? 2 : 1).join(' · ');
  const label = (
    <View style={[styles.label, { backgroundColor: MAP_COLORS[scheme].labelHalo }]}>
      <AppText color="secondaryText" isCompact numberOfLines={1} style={styles.text}>
        {summary}
      </AppText>
      {isPressable && <Icon name="information-outline" size={12} color={colors.secondaryText} />}
    </View>
  );
  const anchorStyle = [styles.anchor, { bottom: bottom + SPACING.xs }];
  if (!isPressable) return <View style={anchorStyle}>{label}</View>;

  return (
    <View style={anchorStyle}>
      <TouchTarget
        aria-label={t('mapCredit.open', { summary })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}
      >
        {label}
      </TouchTarget>
      {isSheetOpen && (
        <Sheet title={t('mapCredit.title')} onClose={() => setIsSheetOpen(false)}>
          {lines.map((line) => (
            <AppText key={line} variant="detail">
              {line}
            </AppText>
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  target: { justifyContent: 'flex-end', maxWidth: '100%' },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: SPACING.sm,
  },
  text: { flexShrink: 1, fontSize: 10, lineHeight: 14 },
});
