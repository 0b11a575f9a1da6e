import { type Finding, kcalOf } from '../../server/src/recognition/plate/finding.ts';
import { sum } from '../../server/src/recognition/plate/odds.ts';
import { holds, isSameFood, type PlateLabel } from './plate-labels.ts';
import { meanOf, quantile } from './solvers.ts';

export interface Answer {
  label: PlateLabel;
  findings: Finding[];
}

const percent = (flags: boolean[]) => 100 * meanOf(flags.map(Number));
const gramsOf = ({ findings }: Answer) => sum(findings.map(({ grams }) => grams));

function massNamed({ label, findings }: Answer) {
  const named = label.ingredients.filter(({ name }) =>
    findings.some(({ food }) => isSameFood(food.name, name)),
  );
  return sum(named.map(({ grams }) => grams)) / sum(label.ingredients.map(({ grams }) => grams));
}

/** Pairs of photos of one and the same food, where one plate weighs 40 to 60% of the other. */
function halvedRatios(answers: Answer[]) {
  const single = answers.filter(({ label, findings }) => label.ingredients.length === 1 && findings.length);
  return [...Map.groupBy(single, ({ label }) => label.ingredients[0]!.name).values()].flatMap((same) =>
    same.flatMap((half) =>
      same
        .filter((full) => Math.abs(half.label.grams / full.label.grams - 0.5) <= 0.1)
        .map((full) => gramsOf(half) / gramsOf(full)),
    ),
  );
}

export function scorePlates(answers: Answer[]) {
  const items = answers.flatMap(({ label, findings }) =>
    findings.map(({ food, confidence }) => ({ confidence, isRight: holds(label, food.name) })),
  );
  const rightBetween = (low: number, high: number) =>
    percent(
      items.filter(({ confidence }) => confidence >= low && confidence < high).map(({ isRight }) => isRight),
    );
  const scores = {
    kcalError: meanOf(answers.map(({ label, findings }) => Math.abs(kcalOf(findings) - label.kcal))),
    kcalBias: meanOf(answers.map(({ label, findings }) => kcalOf(findings) - label.kcal)),
    massError: meanOf(answers.map((answer) => Math.abs(gramsOf(answer) - answer.label.grams))),
    massNamed: 100 * meanOf(answers.map(massNamed)),
    itemsPerPlate: items.length / answers.length,
    itemsRight: rightBetween(0, Infinity),
    highShare: percent(items.map(({ confidence }) => confidence >= 0.8)),
    highRight: rightBetween(0.8, Infinity),
    mediumRight: rightBetween(0.5, 0.8),
    lowRight: rightBetween(0, 0.5),
    halfAsPercent: 100 * quantile(halvedRatios(answers), 0.5),
  };
  return Object.fromEntries(Object.entries(scores).map(([name, value]) => [name, Number(value.toFixed(1))]));
}
