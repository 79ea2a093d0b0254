import type { ReactElement, ReactNode } from 'react';
import type { Look } from '../config/looks';
import AppModal from './AppModal';
import AppText from './AppText';
import Box from './Box';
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
  return (
    <AppModal title={title} look={look} onDismiss={onCancel}>
      <AppText muted>{detail}</AppText>
      {children}
      {/* The way out comes first, so that it is what a stray Enter presses. */}
      <Box className="gap-3">
        <Button label={cancelLabel} kind="quiet" onPress={onCancel} />
        <Button label={confirmLabel} hue={look.hue} onPress={onConfirm} />
      </Box>
    </AppModal>
  );
}
