package homebasis.http

import com.fasterxml.jackson.databind.util.RawValue
import homebasis.records.Table
import homebasis.support.OpenApi
import homebasis.support.PASSWORD
import homebasis.support.generateEmail
import homebasis.support.mapper
import homebasis.support.sharedServer
import io.kotest.assertions.withClue
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.ints.shouldBeLessThan
import io.kotest.matchers.shouldBe

class InvalidInputTest : FunSpec({
    val server = sharedServer
    val user = server.signUp()
    val property = user.createProperty()
    val jsonClient = user.client.withHeader("Content-Type", "application/json")

    val bodySchemas = OpenApi.operations
        .mapValues { it.value.at("/requestBody/content/application~1json/schema") }
        .filterValues { !it.isMissingNode }

    /** Each is written as JSON source, because no JsonNode serializes to some of them. */
    val unusualValues = listOf(
        "null", "true", "-1", "0.5", "1.0", "1e400", "-1e400", "1e-400", "9".repeat(40), "[]", "[null]", "{}",
        """{"\u0000":1}""", "\"\"", """"\u0000"""", """"\ud83c"""", "\"${"a".repeat(3_000)}\"",
    )

    fun sendText(route: String, body: String) =
        jsonClient.sendRequest(route.replace("{id}", property.row.id), body.toByteArray())

    for (route in bodySchemas.keys) {
        test("$route refuses a body that is not a JSON object") {
            for (body in listOf("", "{", "[]", "null", "7", "{} {}", "\u0000\u0001", "[".repeat(5_000))) {
                withClue(body.take(20)) { sendText(route, body).shouldHaveError(400, "invalid", "body") }
            }
        }
    }

    val validFields = mapOf(
        "email" to user.email,
        "newEmail" to generateEmail(),
        "password" to PASSWORD,
        "currentPassword" to PASSWORD,
        "newPassword" to PASSWORD,
        "code" to "12345678",
    )
    for ((route, schema) in bodySchemas) {
        val proofFields = if (schema.has("\$ref")) listOf("email", "code") else emptyList()
        val requiredFields = schema.path("required").map { it.textValue() } + proofFields

        test("$route names a field that is missing or has the wrong type") {
            for (field in requiredFields) {
                val bodies = listOf(null, 7, true).map { validFields + (field to it) } + (validFields - field)
                for (body in bodies) {
                    sendText(route, mapper.writeValueAsString(body)).shouldHaveError(400, "invalid", field)
                }
            }
        }

        test("$route never responds with a 500 to an unusual value") {
            for (field in requiredFields) {
                for (value in unusualValues) {
                    val body = validFields + ("email" to generateEmail()) + (field to RawValue(value))
                    withClue("$field: ${value.take(20)}") {
                        sendText(route, mapper.writeValueAsString(body)).status shouldBeLessThan 500
                    }
                }
            }
        }
    }

    for (table in Table.entries.map { it.jsonName }) {
        test("an unusual value in any field of $table affects only its own change") {
            val target = user.createProperty()
            fun buildVersion() = if (table == "properties") target.row.createEdit() else target.buildChild(table)
            val fieldNames = buildVersion().fields.properties().map { it.key } - "changeId"
            val rows = fieldNames.flatMap { field ->
                unusualValues.map { value -> buildVersion().apply { fields.putRawValue(field, RawValue(value)) } }
            }

            val body = target.pushRows(*rows.toTypedArray()).shouldHaveStatus(200).body

            body["accepted"].size() + body["refused"].size() shouldBe rows.size
        }
    }

    test("a change with no changeId fails the request, and is named by its index") {
        val body = """{"changes":[{"table":"expenses","row":{"changeId":"a"}},null]}"""

        sendText("PUT ${property.recordsPath}", body).shouldHaveError(400, "invalid", "changes.1.row.changeId")
    }

    test("a cursor that is not text is refused") {
        val body = """{"cursor":7,"changes":[]}"""

        sendText("PUT ${property.recordsPath}", body).shouldHaveError(400, "invalid", "cursor")
    }

    for (route in server.listRoutes().filter { "{id}" in it }) {
        test("$route refuses an id that is not a UUID") {
            for (id in listOf("1", "1-1-1-1-1", "..%2F..%2Fusers", "%00")) {
                val body = if (route.startsWith("PUT")) emptyMap<String, Any>() else null
                user.client.sendRequest(route.replace("{id}", id), body).shouldHaveError(400, "invalid", "id")
            }
        }
    }

    test("a malformed URL gets a 400") {
        for (path in listOf("/%zz", "/documents/%", "${property.recordsPath}?cursor=%zz")) {
            withClue(path) { user.client.openRequest("GET $path").readStatus() shouldBe 400 }
        }
    }

    test("a malformed header never gets a 500") {
        val routes = listOf("POST /auth/refresh", "GET /documents/${property.createUploadedDocument().id}")
        val names = listOf("Content-Type", "Accept", "Accept-Encoding", "Origin", "Range", "If-Modified-Since")

        for (route in routes) {
            for (name in names) {
                for (value in listOf("x", ";;/", "a/b;q=x,c/d;q=y", "application/json;charset=none")) {
                    val status = user.client.openRequest(route, name to value, "Content-Length" to 0).readStatus()
                    withClue("$route with $name: $value") { status shouldBeLessThan 500 }
                }
            }
        }
    }

    test("a body of another media type gets a 415") {
        server.client.withHeader("Content-Type", "application/x-www-form-urlencoded")
            .sendRequest("POST /auth/sign-in", "email=a".toByteArray()).shouldHaveStatus(415)
    }

    test("an unknown path gets a JSON 404") {
        server.client.sendRequest("GET /unknown").shouldHaveError(404, "not_found")
    }
})
