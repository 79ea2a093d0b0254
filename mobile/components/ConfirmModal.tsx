import type { ReactElement, ReactNode } from 'react';
import type { Look } from '../config/looks';
import AppModal from './AppModal';
import AppText from './AppText';
import Button from './Button';

interface ConfirmModalProps {
  look: Look;
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export default function ConfirmModal({
  look,
  title,
  detail,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: ConfirmModalProps): ReactElement {
  // The way out comes first, so that it is what a stray Enter presses.
  const actions = (
    <>
      <Button label={cancelLabel} kind="quiet" onPress={onCancel} />
      <Button label={confirmLabel} hue={look.hue} onPress={onConfirm} />
    </>
  );
  return (
    <AppModal title={title} look={look} actions={actions} onDismiss={onCancel}>
      <AppText muted>{detail}</AppText>
      {children}
    </AppModal>
  );
}
