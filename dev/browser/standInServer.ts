/** Returns a URL on the server that `npm run dev` starts beside Metro. */
export function getStandInUrl(path: string): string {
  return `${process.env.EXPO_PUBLIC_STAND_IN_URL}/${path}`;
}
