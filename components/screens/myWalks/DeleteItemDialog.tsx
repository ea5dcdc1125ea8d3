import type { ReactElement } from 'react';

import { DeleteSessionDialog } from '@/components/recording/DeleteSessionDialog';
import { DeleteDraftDialog } from '@/components/screens/report/DeleteDraftDialog';
import { DeleteWalkDialog } from '@/components/walk/DeleteWalkDialog';

import type { MyWalksItem } from './listItems';

interface DeleteItemDialogProps {
  item: MyWalksItem;
  onClose(): void;
}

export function DeleteItemDialog({ item, onClose }: DeleteItemDialogProps): ReactElement {
  switch (item.kind) {
    case 'walk':
      return <DeleteWalkDialog walkId={item.walk.walkId} onClose={onClose} />;
    case 'session':
      return <DeleteSessionDialog session={item.session} onClose={onClose} />;
    case 'draft':
      return <DeleteDraftDialog draftId={item.draft.id} onClose={onClose} />;
  }
}
