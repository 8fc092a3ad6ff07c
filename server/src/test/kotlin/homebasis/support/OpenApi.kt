package homebasis.support

import com.fasterxml.jackson.core.JsonPointer
import com.fasterxml.jackson.databind.JsonNode
import com.fasterxml.jackson.databind.node.ObjectNode
import com.fasterxml.jackson.dataformat.yaml.YAMLMapper
import com.networknt.schema.Schema
import com.networknt.schema.SchemaRegistry
import com.networknt.schema.SpecificationVersion
import io.kotest.assertions.withClue
import io.kotest.matchers.collections.shouldBeEmpty
import io.kotest.matchers.nulls.shouldNotBeNull
import io.kotest.matchers.shouldBe
import java.io.File
import java.util.concurrent.ConcurrentHashMap

private const val JSON_TYPE = "application/json"
private const val ROW_SCHEMAS_REFERENCE = "../server/src/main/resources/row-schemas.json"

object OpenApi {
    private val file = File("../docs/openapi.yaml")

    // The row schemas are embedded under `components`, which makes every reference local.
    private val document = YAMLMapper().readTree(
        file.readText().replace("$ROW_SCHEMAS_REFERENCE#", "#/components/rows"),
    )
    private val rowSchemas = mapper.readTree(file.resolveSibling(ROW_SCHEMAS_REFERENCE))
    private val components: JsonNode = document.withObjectProperty("components").set("rows", rowSchemas)
    private val registry = SchemaRegistry.withDefaultDialect(SpecificationVersion.DRAFT_2020_12)
    private val compiledSchemas = ConcurrentHashMap<JsonNode, Schema>()

    /** Keyed by route, like `GET /documents/{id}`. */
    val operations: Map<String, JsonNode> = document["paths"].properties().flatMap { (path, item) ->
        item.properties().filter { it.key != "parameters" }.map { "${it.key.uppercase()} $path" to it.value }
    }.toMap()

    /** Asserts that the response is documented, and that a request that the server accepted is documented as valid. */
    fun verifyExchange(method: String, path: String, requestBody: ByteArray?, response: ApiResponse) {
        val route = operations.keys.find { Regex(it.replace("{id}", "[^/]+")).matches("$method $path") } ?: return
        val operation = operations.getValue(route)
        withClue({ "openapi.yaml does not match $route: ${response.status} ${response.text.take(300)}" }) {
            verifyResponse(operation["responses"], response)
            val requestSchema = operation.path("requestBody").path("content").path(JSON_TYPE)["schema"]
            if (requestSchema != null && response.status < 300 && response.body.path("refused").isEmpty) {
                verifyValue(requestSchema, mapper.readTree(requestBody))
            }
        }
    }

    private fun verifyResponse(responses: JsonNode, response: ApiResponse) {
        val entry = (responses["${response.status}"] ?: responses["${response.status / 100}XX"]).shouldNotBeNull()
        val reference = entry["\$ref"]?.let { JsonPointer.compile(it.textValue().removePrefix("#")) }
        val content = (reference?.let(document::requiredAt) ?: entry)["content"]
        if (content == null) {
            response.text shouldBe ""
            return
        }
        val mediaType = content[response.getHeader("Content-Type")].shouldNotBeNull()
        if (response.getHeader("Content-Encoding") == null) mediaType["schema"]?.let { verifyValue(it, response.body) }
    }

    private fun verifyValue(schema: JsonNode, value: JsonNode) {
        val compiled = compiledSchemas.computeIfAbsent(schema) {
            registry.getSchema(schema.deepCopy<ObjectNode>().set<JsonNode>("components", components))
        }
        compiled.validate(value).shouldBeEmpty()
    }
}
