import Trash from 'lucide-react-native/icons/trash';
import { createContext, useContext, useRef } from 'react';
import { View } from 'react-native';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

const SectionOffsetsContext = createContext(null);

/**
 * The page equivalent of FormSheet. Each field is in a FormSection, so that a failed submission can
 * scroll to the first error even if that field cannot take focus.
 */
export function FormScreen({
  form,
  glow,
  title,
  submitLabel,
  deleteLabel,
  onSubmit,
  onDelete,
  children,
}) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const offsetsRef = useRef(new Map());

  function scrollToFirstError(errors) {
    const offsets = Object.keys(errors).map(name => offsetsRef.current.get(name));
    scrollRef.current.scrollTo({ y: Math.min(...offsets), animated: !isMotionReduced });
  }

  const [handleSave, isSaving] = useAsyncAction(form.handleSubmit(onSubmit, scrollToFirstError));
  const [handleDelete, isDeleting] = useAsyncAction(onDelete);
  const deleteButton = onDelete && (
    <IconButton icon={Trash} label={deleteLabel} disabled={isSaving} onPress={handleDelete} />
  );

  return (
    <Screen
      glow={glow}
      header={<ScreenHeader title={title} leadingButton="close" action={deleteButton} />}
      footer={
        <Button
          label={submitLabel}
          isLoading={isSaving}
          disabled={isDeleting}
          onPress={handleSave}
        />
      }
      renderList={listProps => (
        <FormScrollView {...listProps} ref={scrollRef}>
          <SectionOffsetsContext value={offsetsRef}>{children}</SectionOffsetsContext>
        </FormScrollView>
      )}
    />
  );
}

/** Contains the field `name`. Its parent must start at the top of the FormScreen's content. */
export function FormSection({ name, ...viewProps }) {
  const offsetsRef = useContext(SectionOffsetsContext);
  const recordOffset = event => offsetsRef.current.set(name, event.nativeEvent.layout.y);

  return <View onLayout={recordOffset} {...viewProps} />;
}
