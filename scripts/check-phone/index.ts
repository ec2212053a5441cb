/** Exports both phone bundles and generates both native projects, neither of which needs an SDK. */
import './projects';
import './bundles';
