import type { HazardId } from '../sample-images/sample-images';

export interface SampleFinding {
  hazardId: HazardId;
  description: string;
  /** 0 is Low and 2 is High. */
  severityIndex: number;
  hazardCode: string;
  siteArea: string;
  requiredAction: string;
  responseNote: string;
}

export const sampleFindings: readonly SampleFinding[] = [
  {
    hazardId: 'conveyor',
    description: 'No guard on the discharge conveyor',
    severityIndex: 2,
    hazardCode: '1910.212',
    siteArea: 'Crusher',
    requiredAction: 'Fit a fixed guard over the nip point.',
    responseNote: 'Mesh guard fitted on both sides and bolted down.',
  },
  {
    hazardId: 'scaffold',
    description: 'Guardrail missing on the top lift of the scaffold',
    severityIndex: 2,
    hazardCode: '1926.451',
    siteArea: 'Screen house',
    requiredAction: 'Fit top and middle rails and toe boards.',
    responseNote: 'Rails and toe boards fitted. Scaffold inspected and tagged.',
  },
  {
    hazardId: 'ladder',
    description: 'Hopper ladder is not secured',
    severityIndex: 1,
    hazardCode: '1926.1053',
    siteArea: 'Crusher',
    requiredAction: 'Fix the ladder at the top and the foot.',
    responseNote: 'Ladder tied off at the top rung.',
  },
  {
    hazardId: 'walkway',
    description: 'Walkway obstructed by pallets',
    severityIndex: 0,
    hazardCode: '1926.25',
    siteArea: 'Stores',
    requiredAction: 'Clear the marked walkway.',
    responseNote: 'Pallets moved to the racking.',
  },
  {
    hazardId: 'fire-exit',
    description: 'Fire exit blocked by stock',
    severityIndex: 1,
    hazardCode: '1910.37',
    siteArea: 'Stores',
    requiredAction: 'Keep the exit and the extinguisher clear.',
    responseNote: 'Exit cleared and the floor marked.',
  },
  {
    hazardId: 'cable',
    description: 'Damaged cable trailing across the floor',
    severityIndex: 1,
    hazardCode: '1926.405',
    siteArea: 'Workshop',
    requiredAction: 'Replace the cable and route it off the floor.',
    responseNote: 'Cable replaced and rerouted.',
  },
  {
    hazardId: 'drums',
    description: 'Oil drums leaking without a bund',
    severityIndex: 0,
    hazardCode: '1910.106',
    siteArea: 'Fuel point',
    requiredAction: 'Store the drums on a spill pallet.',
    responseNote: 'Spill cleaned up and drums moved to a spill pallet.',
  },
];
