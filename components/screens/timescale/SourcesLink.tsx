import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { Sheet } from '@/components/modals/Sheet';

import { TimescaleSources } from './TimescaleSources';

/** A button that opens the sources in a sheet. */
export function SourcesLink(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="book-open-variant"
        label={t('timescale.sources.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('timescale.sources.title')} onClose={() => setIsOpen(false)}>
          <TimescaleSources />
        </Sheet>
      )}
    </>
  );
}
