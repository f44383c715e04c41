import { SingleBar } from 'cli-progress';

export function startProgressBar(title: string, stepCount: number): SingleBar {
  const progressBar = new SingleBar({
    format: `${title.padEnd(24)} {bar} {value}/{total}, {eta_formatted} left`,
    noTTYOutput: true,
    notTTYSchedule: 15_000,
  });
  progressBar.start(stepCount, 0);
  return progressBar;
}
