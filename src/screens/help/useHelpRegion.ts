import { HELP_REGIONS } from '../../content/helpRegionCatalogue';
import { findHelpRegion, type HelpRegion } from '../../domain/helpRegion';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';

/** Returns `null` in a region that has no bundled numbers. */
export function useHelpRegion(): HelpRegion | null {
  const { deviceLocale } = useServices();
  const { helpRegion } = useSettings();
  return findHelpRegion(HELP_REGIONS, helpRegion, deviceLocale.getRegionCode());
}
