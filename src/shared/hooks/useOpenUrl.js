import { useToast } from '../components/Toast';
import { useServices } from './useServices';

/** Returns `openUrl(url, failureMessage)`. A toast shows `failureMessage` if no app handles `url`. */
export function useOpenUrl() {
  const { linking } = useServices();
  const showToast = useToast();

  return async function openUrl(url, failureMessage = 'This phone couldn’t open the link.') {
    try {
      await linking.openURL(url);
    } catch {
      showToast({ message: failureMessage, isError: true });
    }
  };
}
