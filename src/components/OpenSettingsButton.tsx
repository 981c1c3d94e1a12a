import { useDependencies } from '../contexts/DependenciesContext';
import { useAction } from '../hooks/useAction';
import { useTranslations } from '../hooks/useTranslations';
import { Button, type ButtonProps } from './ui/Button';

export function OpenSettingsButton(props: Pick<ButtonProps, 'variant' | 'isCompact'>) {
  const t = useTranslations();
  const { systemLinks } = useDependencies();
  const openAction = useAction(() => systemLinks.openAppSettings(), t.errors.settingsFailed);
  return <Button label={t.scan.openSettings} onPress={openAction.start} {...props} />;
}
