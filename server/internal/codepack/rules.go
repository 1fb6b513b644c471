package codepack

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"tankside/server/internal/api"
)

// The app's src/domain/codePackRules.ts has the same rules. Both run on testdata/pack-cases.json.

const (
	// customKeyPrefix is reserved for the checklist items that an inspector adds.
	customKeyPrefix = "custom."
	// capacityToleranceGallons absorbs floating-point error where two flow bands meet.
	capacityToleranceGallons = 0.001
)

type violations []api.FieldError

func (v *violations) add(field, message string) {
	*v = append(*v, api.FieldError{Field: field, Message: message})
}

// FindRuleViolations checks the rules that span several fields, which openapi.yaml cannot express.
func FindRuleViolations(pack *api.CodePack) []api.FieldError {
	var found violations
	found.checkTemplates(pack.SystemTemplates)
	found.checkSetbacks(pack.Setbacks)
	found.checkPumping(pack.Pumping)
	found.checkCatalogue(pack.CatalogueSizes)
	found.checkTankTable(pack.TankTable)
	if pack.TankFlowBands != nil {
		found.checkFlowBands(*pack.TankFlowBands)
	}
	return found
}

func (v *violations) checkTemplates(templates api.SystemTemplates) {
	bySystemType := map[string]api.Template{
		"gravity":     templates.Gravity,
		"pump":        templates.Pump,
		"aerobic":     templates.Aerobic,
		"mound":       templates.Mound,
		"drip":        templates.Drip,
		"lowPressure": templates.LowPressure,
		"other":       templates.Other,
	}
	for _, systemType := range slices.Sorted(maps.Keys(bySystemType)) {
		seenKeys := map[string]bool{}
		for index, item := range bySystemType[systemType] {
			field := fmt.Sprintf("systemTemplates.%s.%d.key", systemType, index)
			if seenKeys[item.Key] {
				v.add(field, "must be unique within the template")
			}
			if strings.HasPrefix(item.Key, customKeyPrefix) {
				v.add(field, fmt.Sprintf("must not start with the reserved prefix %q", customKeyPrefix))
			}
			seenKeys[item.Key] = true
		}
	}
}

func (v *violations) checkSetbacks(rows []api.Setback) {
	seenKeys := map[[2]string]bool{}
	for index, row := range rows {
		key := [2]string{row.Feature, string(row.Component)}
		if seenKeys[key] {
			v.add(fmt.Sprintf("setbacks.%d", index), "duplicates the feature and component of an earlier row")
		}
		seenKeys[key] = true
	}
}

func (v *violations) checkPumping(rows []api.PumpingRow) {
	seenKeys := map[[2]int]bool{}
	for index, row := range rows {
		key := [2]int{row.TankGallons, row.Occupants}
		if seenKeys[key] {
			v.add(fmt.Sprintf("pumping.%d", index), "duplicates the tankGallons and occupants of an earlier row")
		}
		seenKeys[key] = true
	}
}

func (v *violations) checkCatalogue(sizes []int) {
	for index := 1; index < len(sizes); index++ {
		if sizes[index] <= sizes[index-1] {
			v.add(fmt.Sprintf("catalogueSizes.%d", index), "must be greater than the previous size")
		}
	}
}

func (v *violations) checkTankTable(rows []api.TankTableRow) {
	for index := 1; index < len(rows); index++ {
		previous, row := rows[index-1], rows[index]
		if row.Bedrooms <= previous.Bedrooms {
			v.add(fmt.Sprintf("tankTable.%d.bedrooms", index), "must be greater than in the previous row")
		}
		if row.MinGallons < previous.MinGallons {
			v.add(fmt.Sprintf("tankTable.%d.minGallons", index), "must not be less than in the previous row")
		}
	}
}

func (v *violations) checkFlowBands(bands []api.TankFlowBand) {
	for index, band := range bands {
		field := fmt.Sprintf("tankFlowBands.%d", index)
		limitField := field + ".maxFlowGpd"
		if isLast := index == len(bands)-1; isLast != (band.MaxFlowGpd == nil) {
			v.add(limitField, "must be set on every band except the last")
		}
		if band.BaseGallons == 0 && band.GallonsPerGpd == 0 {
			v.add(field, "baseGallons or gallonsPerGpd must be greater than 0")
		}

		if index == 0 || bands[index-1].MaxFlowGpd == nil {
			continue
		}
		previous := bands[index-1]
		boundaryGpd := *previous.MaxFlowGpd
		if band.MaxFlowGpd != nil && *band.MaxFlowGpd <= boundaryGpd {
			v.add(limitField, "must be greater than in the previous band")
		}
		decreaseGallons := computeBandCapacity(previous, boundaryGpd) - computeBandCapacity(band, boundaryGpd)
		if decreaseGallons > capacityToleranceGallons {
			v.add(field, "capacity must not be less than in the previous band")
		}
	}
}

func computeBandCapacity(band api.TankFlowBand, flowGpd float64) float64 {
	return band.BaseGallons + band.GallonsPerGpd*flowGpd
}
