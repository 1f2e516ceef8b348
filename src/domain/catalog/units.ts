const EBC_PER_SRM = 1.97;

export function convertSrmToEbc(srm: number): number {
  return srm * EBC_PER_SRM;
}

export function convertCelsiusToFahrenheit(celsius: number): number {
  return (celsius * 9) / 5 + 32;
}
