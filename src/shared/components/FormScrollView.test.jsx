import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

function NoteField() {
  const { control } = useForm({ defaultValues: { note: '' } });
  return <TextField control={control} name="note" label="Note" />;
}

function setViewportHeight(height) {
  return fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
}

/** Renders a field from y = 500 to 600 in a viewport of height 700, and returns the scroll view. */
async function renderForm() {
  const scrollRef = createRef();
  View.prototype.measureLayout.mockImplementation((parent, onMeasure) =>
    onMeasure(0, 500, 350, 100),
  );
  await render(
    <FormScrollView ref={scrollRef}>
      <NoteField />
    </FormScrollView>,
  );
  scrollRef.current.scrollTop = 0;
  await setViewportHeight(700);
  return scrollRef.current;
}

test('scrolls to the focused field when the keyboard shrinks the viewport', async () => {
  const scrollView = await renderForm();
  await fireEvent(screen.getByLabelText('Note'), 'focus');

  await setViewportHeight(300);

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 324, animated: true });
});

test('does not return to the focused field when the keyboard closes', async () => {
  const scrollView = await renderForm();
  await fireEvent(screen.getByLabelText('Note'), 'focus');
  await setViewportHeight(300);
  scrollView.scrollTop = 900;
  scrollView.scrollTo.mockClear();

  await setViewportHeight(700);

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});

test('does not scroll when a visible field gains focus', async () => {
  const scrollView = await renderForm();

  await fireEvent(screen.getByLabelText('Note'), 'focus');

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});

test('does not scroll to a field without focus', async () => {
  const scrollView = await renderForm();

  await setViewportHeight(300);

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});
