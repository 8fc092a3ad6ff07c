package homebasis.records

import com.fasterxml.jackson.core.JsonPointer
import com.fasterxml.jackson.databind.JsonNode
import com.fasterxml.jackson.databind.node.ObjectNode
import homebasis.support.ROW_EXAMPLES
import homebasis.support.TestProperty
import homebasis.support.TestRow
import homebasis.support.buildRow
import homebasis.support.getRows
import homebasis.support.getText
import homebasis.support.refusedFields
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.shouldBe

class RowExamplesTest : FunSpec({
    val user = sharedServer.signUp()

    fun buildBaseRow(schema: String, property: TestProperty) = when (schema) {
        "properties" -> property.row.createEdit()
        "erased" -> property.buildChild("expenses").createErasure()
        else -> property.buildChild(schema)
    }

    fun applyExample(row: TestRow, example: JsonNode): TestRow {
        val fields = row.fields.deepCopy()
        val pointer = JsonPointer.compile("/" + example.getText("field").replace('.', '/'))
        val parent = fields.requiredAt(pointer.head()) as ObjectNode
        val name = pointer.last().matchingProperty
        val value = example["value"]
        val count = example.path("repeat").asInt(1)
        when {
            value == null -> parent.remove(name)
            value.isTextual -> parent.put(name, value.textValue().repeat(count))
            value.isArray -> parent.putArray(name).addAll(List(count) { value }.flatten())
            else -> parent.replace(name, value)
        }
        return row.copy(fields = fields)
    }

    fun verifyRoundTrip(schema: String, transform: (TestRow) -> TestRow) {
        if (schema == "settings") {
            val newUser = sharedServer.signUp()
            val row = transform(buildRow(schema, "id" to newUser.id))
            TestRow(schema, newUser.saveSettings(row).body["settings"] as ObjectNode) shouldBe row
        } else {
            val property = user.createProperty()
            val row = transform(buildBaseRow(schema, property))
            property.saveRows(row).getRows(row.table) shouldBe listOf(row)
        }
    }

    for (schema in ROW_SCHEMAS.fieldNames()) {
        test("returns the base row of $schema unchanged") { verifyRoundTrip(schema) { it } }
    }

    for (example in ROW_EXAMPLES["valid"]) {
        test("accepts $example") { verifyRoundTrip(example.getText("schema")) { applyExample(it, example) } }
    }

    for (example in ROW_EXAMPLES["invalid"]) {
        test("names the field of $example") {
            val schema = example.getText("schema")
            val field = example.getText("field")
            if (schema == "settings") {
                val row = applyExample(buildRow(schema, "id" to user.id), example)
                user.saveSettings(row).shouldHaveError(400, "invalid", field)
            } else {
                val property = user.createProperty()
                val row = applyExample(buildBaseRow(schema, property), example)
                property.pushRows(row).refusedFields shouldBe listOf(field)
            }
        }
    }

    // The schemas allow these values, and PostgreSQL does not.
    val unstorableValues = mapOf(
        "a NUL" to ("notes" to "a\u0000b"),
        "an unpaired surrogate" to ("notes" to "a\ud83c"),
        "the year zero" to ("updatedAt" to "0000-01-01T00:00:00.000Z"),
    )
    for ((description, entry) in unstorableValues) {
        test("names the field that holds $description") {
            val property = user.createProperty()

            property.pushRows(property.buildChild("expenses", entry)).refusedFields shouldBe listOf(entry.first)
        }
    }
})
