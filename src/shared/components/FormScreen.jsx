import { createContext, useContext, useRef } from 'react';
import { View } from 'react-native';

import { useFormButtons } from '../hooks/useFormButtons';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { HeaderSpacer } from './HeaderSpacer';
import { HeroScrollView } from './HeroScrollView';
import { LandscapeHero } from './landscape/LandscapeHero';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

const SectionOffsetsContext = createContext(null);

/**
 * The page equivalent of FormSheet. Each field is in a FormSection, so that a failed submission can
 * scroll to the first error even if that field cannot take focus. The optional `heroProps` are
 * those of LandscapeHero.
 */
export function FormScreen({
  form,
  title,
  heroProps,
  submitLabel,
  deleteLabel,
  onSubmit,
  onDelete,
  children,
}) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const offsetsRef = useRef(new Map());
  const [heroSize, handleHeroLayout] = useLayoutSize({ height: 0 });

  function scrollToFirstError(errors) {
    const offsets = Object.keys(errors).map(name => offsetsRef.current.get(name));
    const y = heroSize.height + Math.min(...offsets);
    scrollRef.current.scrollTo({ y, animated: !isMotionReduced });
  }

  const { submitButton, deleteButton } = useFormButtons({
    submitLabel,
    deleteLabel,
    onSubmit: form.handleSubmit(onSubmit, scrollToFirstError),
    onDelete,
  });
  const header = <ScreenHeader title={title} leadingButton="close" action={deleteButton} />;
  const hero = heroProps ? (
    <LandscapeHero {...heroProps} onContentLayout={handleHeroLayout} />
  ) : (
    <HeaderSpacer />
  );

  return (
    <Screen
      glow={!heroProps && 'violet'}
      hero={hero}
      footer={submitButton}
      renderList={listProps => (
        <HeroScrollView {...listProps} ref={scrollRef} header={header} hero={hero}>
          <SectionOffsetsContext value={offsetsRef}>{children}</SectionOffsetsContext>
        </HeroScrollView>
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
