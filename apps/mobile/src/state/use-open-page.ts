import { useTranslation } from 'react-i18next';
import { useLocale } from '../i18n/use-locale';
import { useServices } from '../services/services-context';

export type PagePath = '/terms' | '/privacy' | '/support';

/** Opens one of the server's web pages in the browser, in the app's language. */
export function useOpenPage(): (path: PagePath) => void {
  const { t } = useTranslation('account');
  const { apiUrl, linking, toast } = useServices();
  const locale = useLocale();
  return (path) => {
    linking
      .openUrl(`${apiUrl}${path}?lang=${locale}`)
      .catch(() => toast.show(t('pageFailed'), 'error'));
  };
}
