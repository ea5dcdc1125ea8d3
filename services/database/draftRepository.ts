import type { ProblemDraft } from '@/utils/report/draft';

import type { AppDatabase } from './appDatabase';

export interface DraftRepository {
  /** Newest first. */
  listDrafts(): Promise<ProblemDraft[]>;
  saveDraft(draft: ProblemDraft): Promise<void>;
  deleteDraft(draftId: string): Promise<void>;
}

interface DraftRow extends Omit<ProblemDraft, 'isAwaitingPhoto'> {
  isAwaitingPhoto: 0 | 1;
}

const SELECT_DRAFTS = `
  SELECT id, walk_id AS walkId, walk_title AS walkTitle, report_email AS reportEmail, category,
    text, photo_path AS photoPath, is_awaiting_photo AS isAwaitingPhoto, lat, lon,
    grid_ref AS gridRef, location_origin AS locationOrigin, created_at AS createdAt
  FROM problem_drafts ORDER BY created_at DESC`;

const REPLACE_DRAFT = `
  INSERT OR REPLACE INTO problem_drafts (id, walk_id, walk_title, report_email, category, text,
    photo_path, is_awaiting_photo, lat, lon, grid_ref, location_origin, created_at)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`;

export function createDraftRepository(database: AppDatabase): DraftRepository {
  return {
    async listDrafts() {
      const rows = await database.queryRows<DraftRow>(SELECT_DRAFTS);
      return rows.map((row) => ({ ...row, isAwaitingPhoto: row.isAwaitingPhoto === 1 }));
    },
    saveDraft: (draft) =>
      database.runStatement(REPLACE_DRAFT, [
        draft.id,
        draft.walkId,
        draft.walkTitle,
        draft.reportEmail,
        draft.category,
        draft.text,
        draft.photoPath,
        Number(draft.isAwaitingPhoto),
        draft.lat,
        draft.lon,
        draft.gridRef,
        draft.locationOrigin,
        draft.createdAt,
      ]),
    deleteDraft: (draftId) =>
      database.runStatement('DELETE FROM problem_drafts WHERE id = ?', [draftId]),
  };
}
