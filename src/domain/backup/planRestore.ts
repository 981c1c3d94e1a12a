import type { Deal, SellerProfile } from '../deal/types';

export interface BackupContents {
  createdAt: string;
  profile: SellerProfile | null;
  deals: Deal[];
}

export interface StoredVersions {
  updatedAtByDealId: Map<string, string>;
  hasProfile: boolean;
}

export interface RestoreSummary {
  createdAt: string;
  addedCount: number;
  updatedCount: number;
  /** Deals whose stored version is as new as the backup's, or newer. */
  keptCount: number;
  addsProfile: boolean;
}

/** What a restore writes. */
export interface RestorePlan extends Pick<BackupContents, 'deals' | 'profile'> {
  summary: RestoreSummary;
}

/** Merges by deal id: the newer `updatedAt` wins, and a tie or a stored profile is kept. */
export function planRestore(
  backup: BackupContents,
  { updatedAtByDealId, hasProfile }: StoredVersions,
): RestorePlan {
  const deals = backup.deals.filter((deal) => {
    const storedUpdatedAt = updatedAtByDealId.get(deal.id);
    return storedUpdatedAt === undefined || deal.updatedAt > storedUpdatedAt;
  });
  const updatedCount = deals.filter((deal) => updatedAtByDealId.has(deal.id)).length;
  const profile = hasProfile ? null : backup.profile;
  const summary = {
    createdAt: backup.createdAt,
    addedCount: deals.length - updatedCount,
    updatedCount,
    keptCount: backup.deals.length - deals.length,
    addsProfile: profile !== null,
  };
  return { deals, profile, summary };
}

export function hasRestoreChanges(summary: RestoreSummary): boolean {
  return summary.addedCount > 0 || summary.updatedCount > 0 || summary.addsProfile;
}
