// The lighting is analytic: an environment map would need float render targets, which expo-gl
// does not provide on every device. All directions are in view space, so the lights stay fixed.

export const VERTEX_SHADER = /* glsl */ `
  varying vec2 vUv;
  varying vec3 vNormal;
  varying vec3 vModelPosition;
  varying vec3 vViewPosition;
  varying vec4 vClipPosition;

  void main() {
    vec4 viewPosition = modelViewMatrix * vec4(position, 1.0);
    vUv = uv;
    vNormal = normalMatrix * normal;
    vModelPosition = position;
    vViewPosition = viewPosition.xyz;
    vClipPosition = projectionMatrix * viewPosition;
    gl_Position = vClipPosition;
  }
`;

const EDGE_FADE = /* glsl */ `
  uniform float fadeWidth;
  varying vec4 vClipPosition;

  // Returns an opacity that falls from 1 to 0 within fadeWidth of the top and bottom edges.
  float getEdgeOpacity() {
    return smoothstep(0.0, fadeWidth, 1.0 - abs(vClipPosition.y / vClipPosition.w));
  }
`;

export const PACK_FRAGMENT_SHADER = /* glsl */ `
  uniform sampler2D map;
  uniform float roughness;
  varying vec2 vUv;
  varying vec3 vNormal;
  varying vec3 vModelPosition;
  varying vec3 vViewPosition;
  ${EDGE_FADE}

  // A negative bias selects a finer mipmap level, which keeps small print sharp.
  const float MIPMAP_BIAS = -0.5;

  float getDiffuseLight(vec3 normal) {
    float ambient = 0.21 + 0.1 * normal.y;
    float key = 0.87 * max(dot(normal, normalize(vec3(-0.56, 0.42, 0.7))), 0.0);
    float fill = 0.2 * max(dot(normal, normalize(vec3(0.75, 0.05, 0.65))), 0.0);
    float floorOcclusion = mix(0.72, 1.0, smoothstep(0.0, 0.14, vModelPosition.y));
    return (ambient + key + fill) * floorOcclusion;
  }

  // Returns the light that a ray collects from a softbox. Both vectors are (azimuth, elevation).
  float getSoftboxLight(vec2 ray, vec2 centre, vec2 halfSize) {
    vec2 blur = vec2(0.03 + 1.7 * roughness * roughness);
    vec2 offset = abs(ray - centre);
    vec2 coverage = smoothstep(-blur, blur, offset + halfSize) - smoothstep(-blur, blur, offset - halfSize);
    return coverage.x * coverage.y;
  }

  float getSpecularLight(vec3 normal, vec3 toCamera) {
    vec3 reflection = reflect(-toCamera, normal);
    vec2 ray = vec2(atan(reflection.x, reflection.z), asin(clamp(reflection.y, -1.0, 1.0)));
    float key = 4.8 * getSoftboxLight(ray, vec2(-1.05, 0.25), vec2(0.24, 0.85));
    float fill = 1.8 * getSoftboxLight(ray, vec2(1.35, 0.1), vec2(0.14, 0.8));
    float rim = 1.5 * getSoftboxLight(vec2(abs(ray.x), ray.y), vec2(2.35, 0.1), vec2(0.25, 0.9));
    float ceiling = 1.3 * smoothstep(0.25, 1.0, reflection.y);
    float fresnel = 0.04 + 0.4 * pow(1.0 - clamp(dot(normal, toCamera), 0.0, 1.0), 4.0);
    return fresnel * (0.08 + key + fill + rim + ceiling);
  }

  void main() {
    vec3 normal = normalize(vNormal);
    vec3 albedo = texture2D(map, vUv, MIPMAP_BIAS).rgb;
    // The highlight takes some of the surface's hue. A pure white one turns the colours grey.
    vec3 hue = albedo / max(max(albedo.r, albedo.g), max(albedo.b, 1e-3));
    vec3 specular = mix(vec3(1.0), hue, 0.5) * getSpecularLight(normal, normalize(-vViewPosition));
    vec3 diffuse = min(albedo * getDiffuseLight(normal), 1.0);
    // A screen blend adds the highlight without clipping the pale label.
    gl_FragColor = vec4(diffuse + specular * (1.0 - diffuse), 1.0);
    #include <colorspace_fragment>
    gl_FragColor *= getEdgeOpacity();
  }
`;

export const SHADOW_FRAGMENT_SHADER = /* glsl */ `
  uniform vec2 footprintRadii;
  varying vec3 vModelPosition;
  ${EDGE_FADE}

  // Approximates the signed distance from a floor point to the elliptical footprint.
  float getFootprintDistance(vec2 point) {
    float level = length(point / footprintRadii);
    return level * (level - 1.0) / max(length(point / (footprintRadii * footprintRadii)), 1e-5);
  }

  void main() {
    float gap = getFootprintDistance(vModelPosition.xz);
    float contact = 0.55 * (1.0 - smoothstep(-0.04, 0.022, gap));
    float penumbra = 0.34 * pow(1.0 - smoothstep(-0.1, 0.22, gap), 2.0);
    float opacity = 1.0 - (1.0 - contact) * (1.0 - penumbra);
    gl_FragColor = vec4(0.0, 0.0, 0.0, opacity * getEdgeOpacity());
  }
`;
