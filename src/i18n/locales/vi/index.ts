import content from './content.json';
import userInterface from './interface.json';
import surfaces from './surfaces.json';

export const MESSAGES = { ...content, ...userInterface, surfaces };
