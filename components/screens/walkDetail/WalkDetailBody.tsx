import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustrationGallery } from '@/components/geology/IllustrationGallery';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/text/AppText';
import { useWalkContent } from '@/hooks/walks/useWalkContent';
import type { WalkListing } from '@/utils/catalogue/walkListings';

import { DownloadNotice } from './DownloadNotice';
import { FeatureBadges } from './FeatureBadges';
import { PackageSection } from './PackageSection';
import { RockSection } from './RockSection';
import { RouteSection } from './RouteSection';
import { StageSection } from './StageSection';
import { WalkHeadline } from './WalkHeadline';
import { WalkNotice } from './WalkNotice';

export function WalkDetailBody({ listing }: { listing: WalkListing }): ReactElement {
  const { t } = useTranslation();
  const { details } = listing;
  const isInstalled = listing.installedWalk !== undefined;
  const content = useWalkContent(details.walkId);
  const walk = content.status === 'ready' ? content.walk : null;

  return (
    <>
      <WalkHeadline details={details}>
        <DownloadNotice listing={listing} />
      </WalkHeadline>
      {details.summary ? <AppText>{details.summary}</AppText> : null}
      {details.notice ? <WalkNotice text={details.notice} /> : null}
      {details.rockProfile.rocks.length > 0 && <RockSection profile={details.rockProfile} />}
      <FeatureBadges details={details} />
      <RouteSection details={details} isInstalled={isInstalled} />
      {details.stages.length > 0 && <StageSection details={details} isInstalled={isInstalled} />}
      {walk && walk.manifest.illustrationIds.length > 0 && (
        <Section title={t('walkDetail.illustrations')}>
          <IllustrationGallery walk={walk} illustrationIds={walk.manifest.illustrationIds} />
        </Section>
      )}
      <PackageSection listing={listing} />
    </>
  );
}
