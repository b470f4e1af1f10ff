import { faker } from '@faker-js/faker';

export const between = (min, max) => faker.number.float({ min, max });
export const chance = (probability) => faker.datatype.boolean({ probability });
export const pick = (values) => faker.helpers.arrayElement(values);

/** A key of `weights`, each as often as its value says. */
export const weighted = (weights) =>
  faker.helpers.weightedArrayElement(
    Object.entries(weights).map(([value, weight]) => ({ value, weight })),
  );
