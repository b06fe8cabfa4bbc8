// Runs a TypeScript tool in Node: node tools/run.mjs TOOL.ts [arguments]
import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { bundleForNode } from './bundleForNode.mjs';

const [entry, ...toolArguments] = process.argv.slice(2);
const { folder, file } = await bundleForNode(entry);
const { status } = spawnSync(process.execPath, [file, ...toolArguments], { stdio: 'inherit' });
rmSync(folder, { recursive: true });
process.exitCode = status ?? 1;
