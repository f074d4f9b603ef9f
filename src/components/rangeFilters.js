/** The choices of a range filter by quantity, as round numbers in each system's own unit. */
export const FILTER_RANGES = {
  distance: {
    metric: [{ max: 50 }, { min: 50, max: 100 }, { min: 100, max: 150 }, { min: 150 }],
    imperial: [{ max: 30 }, { min: 30, max: 60 }, { min: 60, max: 100 }, { min: 100 }],
  },
  speed: {
    metric: [{ max: 20 }, { min: 20, max: 24 }, { min: 24, max: 28 }, { min: 28 }],
    imperial: [{ max: 12 }, { min: 12, max: 15 }, { min: 15, max: 18 }, { min: 18 }],
  },
  elevation: {
    metric: [{ max: 300 }, { min: 300, max: 800 }, { min: 800, max: 1500 }, { min: 1500 }],
    imperial: [{ max: 1000 }, { min: 1000, max: 2500 }, { min: 2500, max: 5000 }, { min: 5000 }],
  },
};

/** The range at `index` in API units. An open end is undefined, as both are for a null `index`. */
export function getFilterRange(quantity, index, { units, convertFromDisplay }) {
  const { min, max } = FILTER_RANGES[quantity][units][index] ?? {};
  return {
    min: min && convertFromDisplay(quantity, min),
    max: max && convertFromDisplay(quantity, max),
  };
}
