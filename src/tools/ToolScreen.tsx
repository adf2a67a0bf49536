import type { ReactElement, ReactNode } from 'react';

import { SOUND_BLOCKED_MESSAGE } from '@/src/audio-ui/useSoundPlayer';
import { Notice } from '@/src/components/Notice';
import { Screen } from '@/src/components/Screen';
import { SettingsButton } from '@/src/components/ScreenHeader';

type ToolScreenProps = {
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  /** Shows, above the footer, why its Start button is disabled. */
  isSoundBlocked?: boolean;
};

export function ToolScreen({
  title,
  children,
  footer,
  isSoundBlocked,
}: ToolScreenProps): ReactElement {
  return (
    <Screen
      kind="back"
      title={title}
      actions={<SettingsButton />}
      footer={
        footer && (
          <>
            {isSoundBlocked && <Notice message={SOUND_BLOCKED_MESSAGE} icon="record" />}
            {footer}
          </>
        )
      }
    >
      {children}
    </Screen>
  );
}
