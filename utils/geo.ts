interface Position {
  lat: number;
  lng: number;
}

const EARTH_DIAMETER_KM = 12_742;

const DECIMAL = String.raw`[-+]?\d{1,3}[.,]\d+`;
// A decimal comma and a separating comma can both occur: `40,9782, 29,0431`.
const DECIMAL_PAIR = new RegExp(
  String.raw`^\(?(${DECIMAL})°?\s*([NSKG])?[\s,;]+(${DECIMAL})°?\s*([EWDB])?\)?$`,
  'i',
);
const ANGLE = String.raw`(\d{1,3})°\s*(\d{1,2})['′’]\s*(\d{1,2}(?:[.,]\d+)?)["″”]\s*`;
const ANGLE_PAIR = new RegExp(String.raw`^${ANGLE}([NSKG])[\s,;]*${ANGLE}([EWDB])$`, 'i');
/** South and west, in English and in Turkish (güney, batı). */
const NEGATIVE_HEMISPHERE = /[SGWB]/i;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance. */
export function getDistanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return EARTH_DIAMETER_KM * Math.asin(Math.sqrt(haversine));
}

/** `parts` are degrees, then optional minutes and seconds. */
function toDegrees(parts: (string | undefined)[], hemisphere = ''): number {
  const degrees = parts.reduce(
    (sum, part = '0', index) => sum + Number(part.replace(',', '.')) / 60 ** index,
    0,
  );
  return NEGATIVE_HEMISPHERE.test(hemisphere) ? -degrees : degrees;
}

/** Parses a latitude and a longitude as map apps copy them. The range is not checked. */
export function parsePosition(text: string): Position | null {
  const decimals = DECIMAL_PAIR.exec(text.trim());
  if (decimals) {
    return {
      lat: toDegrees([decimals[1]], decimals[2]),
      lng: toDegrees([decimals[3]], decimals[4]),
    };
  }
  const angles = ANGLE_PAIR.exec(text.trim());
  return (
    angles && {
      lat: toDegrees(angles.slice(1, 4), angles[4]),
      lng: toDegrees(angles.slice(5, 8), angles[8]),
    }
  );
}

export function isPositionInRange({ lat, lng }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/** Six decimals are about 10 cm. */
export function formatPosition({ lat, lng }: Position): string {
  return [lat, lng].map((degrees) => degrees.toFixed(6).replace(/0{1,5}$/, '')).join(', ');
}
