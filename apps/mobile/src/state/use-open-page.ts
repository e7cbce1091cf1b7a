import { useTranslation } from 'react-i18next';
import { useLocale } from '../i18n/use-locale';
import { useServices } from '../services/services-context';

type PagePath = '/terms' | '/privacy' | '/support';

/** Opens a URL in the browser, and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation('account');
  const { linking, toast } = useServices();
  return (url) => {
    linking.openUrl(url).catch(() => toast.show(t('pageFailed'), 'error'));
  };
}

/** Opens one of the server's web pages in the app's language. */
export function useOpenPage(): (path: PagePath) => void {
  const { apiUrl } = useServices();
  const locale = useLocale();
  const openUrl = useOpenUrl();
  return (path) => openUrl(`${apiUrl}${path}?lang=${locale}`);
}
