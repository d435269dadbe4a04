import { requireNativeModule } from 'expo'

type SiteDataModule = { clearAsync: () => Promise<void> }

/** Removes every site's cookies, storage and cache, through modules/site-data. */
export async function clearSiteData(): Promise<void> {
  await requireNativeModule<SiteDataModule>('SiteData').clearAsync()
}
