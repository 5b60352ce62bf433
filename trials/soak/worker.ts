import { runEpisode, type Episode } from './episode';

process.on('message', async (episode: Episode) => {
  const outcome = await runEpisode(episode).catch((cause: unknown) => {
    throw new Error(`Seed ${episode.seed} crashed`, { cause });
  });
  process.send?.(outcome);
});
process.on('disconnect', () => process.exit());
