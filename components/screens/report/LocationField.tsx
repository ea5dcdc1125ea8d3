import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { ListRow } from '@/components/listItems/ListRow';
import { AppText } from '@/components/text/AppText';
import { SectionHeading } from '@/components/text/SectionHeading';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useLocationLabel } from '@/hooks/report/useLocationLabel';
import type { ProblemDraft } from '@/utils/report/draft';

import { FieldError } from './FieldError';
import { ProblemMap } from './ProblemMap';

const PREVIEW_ZOOM = 15;

interface LocationFieldProps {
  draft: ProblemDraft;
  hasError: boolean;
  onAdjust(): void;
}

export function LocationField({ draft, hasError, onAdjust }: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { lat, lon, locationOrigin } = draft;
  const locationLabel = useLocationLabel(draft);
  const isConfirmed = locationOrigin !== 'unconfirmed';
  // A new reference moves the map, and `draft` changes with each keystroke.
  const camera = useMemo(() => ({ center: { lat, lon }, zoom: PREVIEW_ZOOM }), [lat, lon]);

  return (
    <>
      <SectionHeading title={t('report.location.heading')} />
      {hasError && <FieldError error="noLocation" />}
      <TouchTarget
        aria-label={t(isConfirmed ? 'report.location.adjust' : 'report.location.set')}
        accessibilityHint={locationLabel}
        onPress={onAdjust}
        style={[
          styles.card,
          {
            backgroundColor: colors.surface,
            borderColor: hasError ? colors.danger : colors.separator,
          },
        ]}
      >
        <View style={styles.row}>
          <ListRow
            title={locationLabel}
            subtitle={t(`report.location.${locationOrigin}`)}
            trailing={
              <AppText variant="label" color="accent">
                {t(isConfirmed ? 'report.location.adjustShort' : 'report.location.setShort')}
              </AppText>
            }
          />
        </View>
        <View style={styles.map}>
          <ProblemMap
            walkId={draft.walkId}
            camera={camera}
            pinPosition={isConfirmed ? camera.center : null}
          />
        </View>
      </TouchTarget>
    </>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderWidth: 1.5, borderRadius: RADIUS.md },
  map: { height: 160, pointerEvents: 'none' },
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
