/** The query parameter with which the simulator asks the host for newer versions of the walks. */
export const VERSION_INCREMENT_PARAMETER = 'versionIncrement';
