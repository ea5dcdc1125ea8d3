import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/context/services/ServicesContext';
import { useShowToast } from '@/context/toast/ToastProvider';
import {
  createSelfieSession,
  type SelfieSession,
  type SelfieState,
} from '@/utils/selfie/selfieSession';

/** A session that shows its failures as toasts, and deletes its photo on unmount. */
export function useSelfieSession(): { session: SelfieSession; state: SelfieState } {
  const { t } = useTranslation();
  const { selfieCamera, photoLibrary } = useServices();
  const showToast = useShowToast();
  const [session] = useState(() =>
    createSelfieSession({
      selfieCamera,
      photoLibrary,
      onFailure: (failure) =>
        showToast({ icon: 'alert-circle-outline', message: t(`selfie.${failure}`) }),
    }),
  );
  useEffect(() => session.reset, [session]);
  return { session, state: useStore(session.stateStore) };
}
