// Plays many lives on a new seed. SEED and LIVES choose others.
import jest from 'jest';

process.env.LIVES ??= '1000';
process.env.SEED ??= String(Date.now() % 1_000_000);

await jest.run(['test/lives']);
