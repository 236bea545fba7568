// The demo lab's containers and samples. Boxes are listed by slot, and null is an empty slot.
// A box's samples fill it in row-major order, each with `count` aliquots.

function defineSample(name, project, sampleType, count, volume = 200, volumeUnit = "µL") {
  return { name, project, sampleType, count, volume, volumeUnit };
}

function defineBox(name, size, samples, fields) {
  return { name, rows: size, cols: size, boxType: "Cryobox", samples, ...fields };
}

/** Returns one numbered box per entry of `aliquotCounts`, each shared by two numbered samples. */
function defineBoxSeries({ boxName, sampleName, project, sampleType, size = 9 }, aliquotCounts) {
  return aliquotCounts.map((aliquotCount, index) => {
    const firstCount = Math.ceil(aliquotCount * 0.6);
    const samples = [firstCount, aliquotCount - firstCount].map((count, offset) =>
      defineSample(`${sampleName} ${2 * index + offset + 1}`, project, sampleType, count),
    );
    return defineBox(`${boxName} ${index + 1}`, size, samples);
  });
}

function defineSeriesRack(name, slotCount, seriesNames, aliquotCounts) {
  const [boxName, sampleName, project, sampleType, size] = seriesNames;
  const series = { boxName, sampleName, project, sampleType, size };
  return { name, slotCount, boxes: defineBoxSeries(series, aliquotCounts) };
}

/** The samples of "Plasma 2026", which are logged last and one barcoded aliquot at a time. */
export const PLASMA_BOX_SAMPLES = [
  defineSample("Plasma lot 7", "P-12", "Plasma", 14),
  defineSample("HEK293T P12", "P-12", "Cell line", 9),
  defineSample("Liver RNA", "Liver atlas", "RNA", 11, 50),
  defineSample("Anti-GFP", "Reagents", "Antibody", 6, 25),
  defineSample("Serum pool B", "P-12", "Serum", 8),
];

const RACK_B_BOXES = [
  defineBox("Cell bank 1", 9, [
    defineSample("HeLa P8", "Cell bank", "Cell line", 16, 1, "mL"),
    defineSample("Jurkat P5", "Cell bank", "Cell line", 14, 1, "mL"),
    defineSample("CHO-K1 P9", "Cell bank", "Cell line", 18, 1, "mL"),
    defineSample("A549 P6", "Cell bank", "Cell line", 13, 1, "mL"),
    defineSample("MCF-7 P11", "Cell bank", "Cell line", 12, 1, "mL"),
  ]),
  defineBox("Primers", 10, [
    defineSample("GAPDH forward", "Reagents", "Primer", 15, 100),
    defineSample("GAPDH reverse", "Reagents", "Primer", 15, 100),
    defineSample("ACTB forward", "Reagents", "Primer", 14, 100),
    defineSample("ACTB reverse", "Reagents", "Primer", 14, 100),
    defineSample("T7 promoter", "Reagents", "Primer", 12, 100),
  ]),
  defineBox("Plasma 2026", 9, [], { barcode: "BOX-0007" }),
  null,
  defineBox("Tissue RNA", 9, [
    defineSample("Kidney RNA", "Liver atlas", "RNA", 13, 50),
    defineSample("Spleen RNA", "Liver atlas", "RNA", 11, 50),
  ]),
  defineBox("Antibodies", 5, [
    defineSample("Anti-actin", "Reagents", "Antibody", 13, 25),
    defineSample("Anti-FLAG", null, "Antibody", 12, 25),
  ]),
];

const COMPOUND_SAMPLES = [
  ["Kinase inhibitors", 130],
  ["Protease inhibitors", 104],
  ["GPCR ligands", 117],
  ["Natural products", 91],
  ["Fragment set", 120],
  ["DMSO control", 26],
].map(([name, count]) => defineSample(name, "Screen 4", "Compound", count, 10));

export const DEMO_FREEZERS = [
  {
    name: "ULT-1",
    location: "Room 214",
    tempC: -80,
    notes: "Alarm at −70 °C. Defrost the inner doors every quarter.",
    racks: [
      defineSeriesRack(
        "Rack A",
        8,
        ["Cohort serum", "Serum donor", "Cohort 2025", "Serum"],
        [81, 78, 66, 81, 49, 73, 36, 60],
      ),
      { name: "Rack B", slotCount: 8, boxes: RACK_B_BOXES },
      defineSeriesRack(
        "Rack C",
        8,
        ["Glycerol stocks", "DH5α clone", "Cloning", "Bacteria"],
        [81, 81, 70, 54, 75, 16, 44],
      ),
      defineSeriesRack(
        "Rack D",
        8,
        ["Lysates", "Liver lysate", "Liver atlas", "Protein"],
        [38, 64, 55, 81, 9],
      ),
      defineSeriesRack(
        "Rack E",
        8,
        ["Genomic DNA", "Mouse tail", "P-9", "DNA"],
        [58, 44, 79, 31, 66],
      ),
      defineSeriesRack("Rack F", 8, ["Virus stocks", "AAV9 prep", "P-15", "Virus"], [22, 48]),
    ],
  },
  {
    name: "Dewar A",
    location: "Cryo store",
    tempC: -196,
    racks: [
      defineSeriesRack("Tower 1", 4, ["PBMC", "PBMC donor", "Cohort 2025", "Cells", 5], [25, 24]),
      defineSeriesRack("Tower 2", 4, ["iPSC", "iPSC line", "P-15", "Cell line", 5], [25, 21]),
      defineSeriesRack("Tower 3", 4, ["Organoids", "Gut organoid", "P-9", "Tissue", 5], [23, 22]),
      defineSeriesRack("Tower 4", 4, ["Hybridomas", "Hybridoma", "Cell bank", "Cells", 5], [19]),
    ],
  },
  {
    name: "Bench freezer",
    location: "Bay 3",
    tempC: -20,
    racks: [
      {
        name: "Top drawer",
        slotCount: 4,
        boxes: [
          defineBox("Enzymes", 9, [
            defineSample("Ladder 1 kb", "Reagents", "Marker", 12, 100),
            defineSample("T4 ligase", "Reagents", "Enzyme", 9, 20),
            defineSample("Taq mix", "Reagents", "Enzyme", 10, 1.25, "mL"),
          ]),
          defineBox("Buffers", 9, [
            defineSample("DTT 1 M", "Reagents", "Stock", 6, 100),
            defineSample("IPTG 1 M", "Reagents", "Stock", 4, 1, "mL"),
            defineSample("Ampicillin", "Reagents", "Stock", 8, 1, "mL"),
            defineSample("Kanamycin", "Reagents", "Stock", 5, 1, "mL"),
            defineSample("Lysis buffer", "Reagents", "Buffer", 4, 1.5, "mL"),
          ]),
        ],
      },
      {
        name: "Bottom drawer",
        slotCount: 2,
        boxes: [defineBox("Compound library", 26, COMPOUND_SAMPLES, { boxType: "Microtube rack" })],
      },
    ],
  },
];
