import { Button } from '../Button';
import { DialogBody } from './DialogBody';
import { openDialog } from './DialogHost';

type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export async function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: ConfirmOptions): Promise<boolean> {
  const isConfirmed = await openDialog<true>((close) => (
    <DialogBody
      title={title}
      message={message}
      actions={
        <>
          <Button variant="plain" label={cancelLabel} onPress={() => close(null)} />
          <Button
            variant={isDestructive ? 'destructive' : 'plain'}
            label={confirmLabel}
            onPress={() => close(true)}
          />
        </>
      }
    />
  ));
  return isConfirmed ?? false;
}
