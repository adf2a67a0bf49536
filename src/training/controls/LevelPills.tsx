import type { ReactElement } from 'react';

import { useAllowances } from '@/src/billing/EntitlementStore';
import { requestUpgrade } from '@/src/billing/UpgradeSheet';
import { Pills, type PillOption } from '@/src/components/Pills';
import { useUserSetting } from '@/src/storage/UserSettingsStore';

import { BANDS_HZ } from '../bands';
import { LEVEL_LABELS, LEVELS, type QuizLevel } from '../quizOptions';
import { useQuizOptions } from '../useQuizOptions';

export function LevelPills(): ReactElement {
  const { canUseQuizLevel } = useAllowances();
  const { level } = useQuizOptions();
  const [, saveLevel] = useUserSetting('quizLevel');

  const options = LEVELS.map((value): PillOption<QuizLevel> => {
    const label = LEVEL_LABELS[value];
    const accessibilityLabel = `${label}, ${BANDS_HZ[value].length} bands`;
    if (canUseQuizLevel(value)) return { value, label, accessibilityLabel };
    return {
      value,
      label,
      accessibilityLabel: `${accessibilityLabel}, Full version`,
      icon: 'lock',
    };
  });

  async function selectLevel(newLevel: QuizLevel): Promise<void> {
    if (canUseQuizLevel(newLevel) || (await requestUpgrade('advanced-quiz'))) saveLevel(newLevel);
  }

  return (
    <Pills
      label="Level"
      options={options}
      value={level}
      onChange={(newLevel) => void selectLevel(newLevel)}
    />
  );
}
