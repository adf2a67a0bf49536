import { useAllowances } from '@/src/billing/EntitlementStore';
import { DEFAULT_USER_SETTINGS } from '@/src/storage/userSettings';
import { useUserSetting } from '@/src/storage/UserSettingsStore';

import type { QuizOptions } from './quizOptions';

/** The saved choices. One that needs the Full version falls back while the user is free. */
export function useQuizOptions(): QuizOptions {
  const { canUseQuizLevel, canUseGenre } = useAllowances();
  const [mode] = useUserSetting('quizMode');
  const [level] = useUserSetting('quizLevel');
  const [genre] = useUserSetting('genre');
  return {
    mode,
    level: canUseQuizLevel(level) ? level : DEFAULT_USER_SETTINGS.quizLevel,
    genre: canUseGenre(genre) ? genre : DEFAULT_USER_SETTINGS.genre,
  };
}
