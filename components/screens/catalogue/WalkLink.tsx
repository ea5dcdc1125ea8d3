import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { useStatusLabel } from '@/hooks/downloads/useStatusLabel';
import { useWalkStatus } from '@/hooks/downloads/useWalkStatus';
import type { WalkDetails } from '@/utils/walkPackage/catalogueSchema';

import { useWalkSummary } from './useWalkSummary';

interface WalkLinkProps extends PropsWithChildren {
  details: WalkDetails;
  style: StyleProp<ViewStyle>;
}

/** Opens Walk Detail. A screen reader announces it as one item, title first. */
export function WalkLink({ details, style, children }: WalkLinkProps): ReactElement {
  const navigation = useNavigation();
  const { walkId, title } = details;
  const summary = useWalkSummary(details);
  const statusLabel = useStatusLabel(useWalkStatus(walkId));
  return (
    <TouchTarget
      aria-label={[title, summary, statusLabel].join(', ')}
      onPress={() => navigation.navigate('WalkDetail', { walkId })}
      style={style}
    >
      {children}
    </TouchTarget>
  );
}
