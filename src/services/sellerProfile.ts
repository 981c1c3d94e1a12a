import type { Dependencies } from './dependencies';
import {
  deleteSellerProfile,
  readSellerProfile,
  writeSellerProfile,
} from '../db/profileRepository';
import { parseParty } from '../domain/deal/party';
import type { SellerProfile } from '../domain/deal/types';
import { collapseWhitespace } from '../domain/text';

export type ProfileInputs = Record<keyof SellerProfile, string>;

export function loadSellerProfile({ databaseQueue }: Dependencies): Promise<SellerProfile | null> {
  return databaseQueue.runExclusive(readSellerProfile);
}

/** Saving with every field empty removes the profile. */
export function saveSellerProfile(
  { databaseQueue }: Dependencies,
  inputs: ProfileInputs,
): Promise<void> {
  const profile = {
    ...parseParty((key) => inputs[key]),
    dealerNo: collapseWhitespace(inputs.dealerNo),
  };
  const isEmpty = Object.values(profile).every((value) => value === '');
  return databaseQueue.runTransaction((database) =>
    isEmpty ? deleteSellerProfile(database) : writeSellerProfile(database, profile),
  );
}
