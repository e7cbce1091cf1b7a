import type { CommandRegistrar } from './command-context';

export const registerPlaceCommands: CommandRegistrar = () => undefined;
