import { Children, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps every page mounted, as react-native-pager-view does, and displays the selected one. */
export function FakePagerView({ ref, style, children }) {
  const [pageIndex, setPageIndex] = useState(0);

  useImperativeHandle(ref, () => ({
    setPage: setPageIndex,
    setPageWithoutAnimation: setPageIndex,
  }));

  return (
    <View style={style}>
      {Children.map(children, (page, index) => (
        <View style={index === pageIndex ? styles.visible : styles.hidden}>{page}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
