import * as fc from 'fast-check';

/**
 * `run` receives the simulation and one value per arbitrary. It updates the model only after its
 * service call has resolved, so the model holds exactly the acknowledged writes.
 */
export function defineOperation(name, arbitraries, run) {
  return fc.tuple(...arbitraries).map((args) => ({
    run: (simulation) => run(simulation, ...args),
    toString: () => `${name}(${JSON.stringify(args)})`,
  }));
}

/** An operation on one of the records that `listTargets` finds in the model, if there is any. */
export function defineTargetedOperation(name, listTargets, arbitraries, run) {
  return defineOperation(name, [fc.nat(), ...arbitraries], (simulation, index, ...args) => {
    const targets = listTargets(simulation.model);
    return targets.length > 0
      ? run(simulation, targets[index % targets.length], ...args)
      : undefined;
  });
}

export const listActiveHives = (model) => model.listHives('active');
