import { useNavigation } from '@react-navigation/native';

/** Returns `openLevel(level)`, the only way into a Mind Clear level. */
export function useOpenLevel() {
  const navigation = useNavigation();
  return level => navigation.navigate('MindClear', { level });
}
