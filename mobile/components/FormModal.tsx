import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import type { Look } from '../config/looks';
import { useTheme } from '../hooks/display';
import AppModal from './AppModal';
import Box from './Box';
import Button from './Button';
import Icon from './Icon';
import Notice from './Notice';
import Tappable from './Tappable';

interface FormModalProps<Values extends FieldValues> {
  title: string;
  look: Look;
  control: Control<Values>;
  onSave: () => void;
  onDelete?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog that adds or edits a record, and asks before it drops what was typed. */
export default function FormModal<Values extends FieldValues>({
  title,
  look,
  control,
  onSave,
  onDelete,
  onClose,
  children,
}: FormModalProps<Values>): ReactElement {
  const { red } = useTheme();
  const [asking, setAsking] = useState(false);
  const { isDirty } = useFormState({ control });
  const dismiss = isDirty ? () => setAsking(true) : onClose;

  const actions = (
    <>
      {asking && (
        <Notice
          hue="amber"
          icon="alert-circle-outline"
          title="Save your changes, or discard them?"
        />
      )}
      <Box className="flex-row flex-wrap items-center gap-2">
        {onDelete && (
          <Tappable
            aria-label="Delete"
            ground={red.tint}
            className="size-13 items-center justify-center rounded-card"
            onPress={() => {
              onClose();
              onDelete();
            }}>
            <Icon name="trash-can-outline" color={red.text} size={24} />
          </Tappable>
        )}
        {asking ? (
          <Button label="Discard" kind="tinted" hue="red" onPress={onClose} className="grow" />
        ) : (
          <Button label="Cancel" kind="quiet" onPress={dismiss} className="grow" />
        )}
        <Button label="Save" onPress={onSave} className="grow-[3]" />
      </Box>
    </>
  );
  return (
    <AppModal title={title} look={look} actions={actions} onDismiss={dismiss}>
      {children}
    </AppModal>
  );
}
