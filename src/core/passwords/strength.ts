export type StrengthScore = 0 | 1 | 2 | 3 | 4;

/** The estimator's cost grows faster than linearly with length; a prefix gives a lower bound on strength. */
const MAX_SCORED_LENGTH = 40;

async function loadEstimator() {
  const [{ ZxcvbnFactory }, common, english] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
    import('@zxcvbn-ts/language-en'),
  ]);
  return new ZxcvbnFactory({
    dictionary: { ...common.dictionary, ...english.dictionary },
    graphs: common.adjacencyGraphs,
  });
}

let pendingEstimator: ReturnType<typeof loadEstimator> | undefined;

/** The dictionaries load on the first call. */
export async function estimateStrength(password: string): Promise<StrengthScore> {
  pendingEstimator ??= loadEstimator();
  return (await pendingEstimator).check(password.slice(0, MAX_SCORED_LENGTH)).score;
}
