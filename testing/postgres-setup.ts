import { startCluster } from "./postgres-cluster";
import { newFolder, removeFolder } from "./scratch";

export default async function setup(project) {
    const [cluster, scratch] = [await startCluster(), newFolder()];
    project.provide("clusterUrl", cluster.url);
    project.provide("scratch", scratch);
    return () => cluster.remove().finally(() => removeFolder(scratch));
}
