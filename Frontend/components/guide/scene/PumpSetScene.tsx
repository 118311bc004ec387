/* eslint react/no-unknown-property: off -- The elements are three.js objects, which TypeScript checks. */
import { type RenderProps, useFrame } from '@react-three/fiber';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import type { BufferGeometry, DoubleSide, Group, Material, Mesh } from 'three';

import { computeCameraPosition, FIELD_OF_VIEW_DEG } from '../../../services/guide/camera';
import type { SceneState } from '../../../services/guide/timeline';
import { getMeshData } from '../model/meshData';
import { SCENE_GRAPH } from './sceneGraph';
import { applyPose, type SceneNode } from './sceneNode';

/** Root settings that the app's canvas and the video renderer share. */
export const RENDER_SETTINGS = {
  flat: true,
  camera: { fov: FIELD_OF_VIEW_DEG, near: 200, far: 9000 },
} satisfies RenderProps<HTMLCanvasElement>;

const DOUBLE_SIDE: typeof DoubleSide = 2;
const RENDER_ORDERS = { opaque: 0, shadow: 1, fading: 2, glow: 3 } as const;

interface SceneSource {
  /** Called on every rendered frame. */
  getState: () => SceneState;
}

function NodeObject({ node, getState }: SceneSource & { node: SceneNode }): ReactElement {
  const { model, material = 'opaque', getPose, children } = node;
  const groupRef = useRef<Group>(null);
  const meshRef = useRef<Mesh<BufferGeometry, Material>>(null);
  const meshData = model && getMeshData(model);

  useLayoutEffect(() => meshRef.current?.geometry.computeVertexNormals(), []);

  useFrame(() => {
    if (!getPose || !groupRef.current) return;
    const pose = getPose(getState().values);
    applyPose(groupRef.current, pose);
    if (!meshRef.current || !meshData) return;
    meshRef.current.material.opacity = pose.opacity ?? 1;
    meshRef.current.geometry.setDrawRange(0, 3 * Math.round(((pose.drawFraction ?? 1) * meshData.indices.length) / 3));
  });

  return (
    <group ref={groupRef}>
      {meshData && (
        <mesh ref={meshRef} renderOrder={RENDER_ORDERS[material]}>
          <bufferGeometry>
            <bufferAttribute attach="index" args={[meshData.indices, 1]} />
            <bufferAttribute attach="attributes-position" args={[meshData.positions, 3]} />
            <bufferAttribute attach="attributes-color" args={[meshData.colors, 4]} />
          </bufferGeometry>
          {material === 'shadow' || material === 'glow' ? (
            <meshBasicMaterial vertexColors transparent forceSinglePass depthWrite={false} side={DOUBLE_SIDE} />
          ) : (
            <meshPhongMaterial vertexColors transparent={material === 'fading'} shininess={36} specular="#3C3C3C" />
          )}
        </mesh>
      )}
      {children?.map((child) => (
        <NodeObject key={child.name} node={child} getState={getState} />
      ))}
    </group>
  );
}

export function PumpSetScene({ getState, backgroundColor }: SceneSource & { backgroundColor: string }): ReactElement {
  useFrame(({ camera, size }) => {
    const { view } = getState();
    camera.position.set(...computeCameraPosition(view, size.width / size.height));
    camera.lookAt(...view.target);
  });

  return (
    <>
      <color attach="background" args={[backgroundColor]} />
      <hemisphereLight args={['#F2F6FF', '#4A4F58', 1.6]} />
      <directionalLight position={[-0.45, 0.85, 0.75]} intensity={2.1} color="#FFF8EE" />
      <directionalLight position={[1, 0.45, -0.3]} intensity={1.1} color="#E2ECFF" />
      <NodeObject node={SCENE_GRAPH} getState={getState} />
    </>
  );
}
