import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { StateMessage } from '@/components/feedback/StateMessage';

interface ReadFailureMessageProps {
  title: string;
  onRetry(): void;
}

/** Fills a screen whose data could not be read from the database. */
export function ReadFailureMessage({ title, onRetry }: ReadFailureMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={t('session.nothingDeleted')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </StateMessage>
  );
}
